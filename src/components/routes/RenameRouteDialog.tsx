import { type ReactElement, useState } from 'react';

import { strings } from '../../i18n';
import { MAX_ROUTE_NAME_LENGTH } from '../../types/route';
import { Dialog, TextField } from '../ui';

interface RenameRouteDialogProps {
  currentName: string;
  /** Returns the error to show, or null when the name was saved. */
  onSave: (name: string) => string | null;
  onClose: () => void;
}

export function RenameRouteDialog({
  currentName,
  onSave,
  onClose,
}: RenameRouteDialogProps): ReactElement {
  const [name, setName] = useState(currentName);
  const [error, setError] = useState<string | null>(null);

  function changeName(newName: string): void {
    setName(newName);
    setError(null);
  }

  function saveName(): void {
    const saveError = onSave(name);
    if (saveError) setError(saveError);
    else onClose();
  }

  return (
    <Dialog
      title={strings.routes.rename.title}
      actions={[{ label: strings.common.save, onPress: saveName }]}
      onDismiss={onClose}
    >
      <TextField
        label={strings.routes.rename.label}
        value={name}
        error={error}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
    </Dialog>
  );
}
