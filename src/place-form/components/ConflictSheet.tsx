import { useTranslation } from 'react-i18next';

import { FieldChanges } from '@/place-form/history/FieldChanges';
import type { EditConflict } from '@/place-form/rejections';
import { pickFields } from '@/place-form/values';
import type { PlaceFields } from '@/places/writes';
import { Button, Sheet } from '@/ui';

interface ConflictSheetProps {
  conflict: EditConflict;
  fields: PlaceFields;
  onResolve: (resolution: 'mine' | 'theirs') => void;
  onClose: () => void;
}

/** Compares the member's values with those that someone else has saved in the meantime. */
export function ConflictSheet({ conflict, fields, onResolve, onClose }: ConflictSheetProps) {
  const { t } = useTranslation('placeForm');
  const isConflicting = (name: keyof PlaceFields) => conflict.fields.includes(name);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('conflict.title')}
      message={t('conflict.message')}
      footer={
        <>
          <Button label={t('conflict.keepMine')} onPress={() => onResolve('mine')} />
          <Button
            label={t('conflict.keepTheirs')}
            variant="neutral"
            onPress={() => onResolve('theirs')}
          />
        </>
      }
    >
      <FieldChanges
        oldFields={pickFields(conflict.place, isConflicting)}
        newFields={pickFields(fields, isConflicting)}
        oldLabel={t('conflict.theirs')}
        newLabel={t('conflict.mine')}
      />
    </Sheet>
  );
}
