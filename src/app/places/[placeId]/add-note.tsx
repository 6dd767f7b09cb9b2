import { AddMediaScreen } from '@/media/screens/AddMediaScreen';

export default function AddNoteRoute() {
  return <AddMediaScreen kind="note" />;
}
