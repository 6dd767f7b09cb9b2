import { AddMediaScreen } from '@/media/screens/AddMediaScreen';

export default function AddWarningRoute() {
  return <AddMediaScreen kind="warning" />;
}
