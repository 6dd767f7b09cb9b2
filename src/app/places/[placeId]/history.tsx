import { RevertButton } from '@/moderation/components/RevertButton';
import { PlaceHistoryScreen } from '@/place-form/screens/PlaceHistoryScreen';

export default function PlaceHistoryRoute() {
  return <PlaceHistoryScreen renderEditAction={(edit) => <RevertButton edit={edit} />} />;
}
