import { AddMediaScreen } from '@/media/screens/AddMediaScreen';

export default function AddPhotoRoute() {
  return <AddMediaScreen kind="photo" />;
}
