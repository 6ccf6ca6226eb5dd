import { useState, type ComponentProps, type ReactElement } from 'react';

import type { Preset } from '../../constants/factoryPresets';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { PRESET_STRINGS as STRINGS } from '../../constants/strings/presetBrowser';
import { usePresetFiles, usePresets, useSound } from '../../store';
import { getNameError } from '../../store/presets/presetNames';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { TextField } from '../TextField';

export interface PresetDialogRequest {
  readonly kind: 'menu' | 'saveAs' | 'rename' | 'delete';
  /** For `saveAs`, the current preset. */
  readonly preset: Preset;
}

interface PresetDialogProps {
  readonly request: PresetDialogRequest;
  /** Names that were typed in a dialog and then dismissed rather than cancelled, by preset id. */
  readonly draftNames: Map<string, string>;
  readonly onClose: () => void;
}

type DialogContent = Omit<ComponentProps<typeof Dialog>, 'visible' | 'onDismiss'>;

/** All steps share one dialog, since iOS cannot present a modal while it dismisses another. */
export function PresetDialog({ request, draftNames, onClose }: PresetDialogProps): ReactElement {
  const { preset } = request;
  const findNameClash = usePresets((state) => state.findNameClash);
  const renamePreset = usePresets((state) => state.renamePreset);
  const deletePresets = usePresets((state) => state.deletePresets);
  const exportPresets = usePresetFiles((state) => state.exportPresets);
  const savePresetAs = useSound((state) => state.savePresetAs);

  const [step, setStep] = useState(request.kind);
  const [name, setName] = useState(
    draftNames.get(preset.id) ?? (preset.isFactory ? '' : preset.name),
  );
  const [submitted, setSubmitted] = useState(false);
  const [clashingPreset, setClashingPreset] = useState<Preset | null>(null);
  const nameError = getNameError(name);
  const cancelAction = { label: COMMON_STRINGS.cancel, onPress: closeDialog };

  function closeDialog(): void {
    draftNames.delete(preset.id);
    onClose();
  }

  function dismissDialog(): void {
    draftNames.set(preset.id, name);
    onClose();
  }

  function commitName(): void {
    if (step === 'rename') {
      renamePreset(preset.id, name, clashingPreset?.id);
    } else {
      savePresetAs(name);
    }
    closeDialog();
  }

  async function submitName(): Promise<void> {
    setSubmitted(true);
    if (nameError !== null) return;
    const clash = await findNameClash(name, step === 'rename' ? preset.id : undefined);
    if (clash) {
      setClashingPreset(clash);
    } else {
      commitName();
    }
  }

  function deletePreset(): void {
    deletePresets([preset.id]);
    closeDialog();
  }

  function getContent(): DialogContent {
    if (clashingPreset) {
      return {
        title: STRINGS.overwriteTitle,
        message: STRINGS.overwriteQuestion(clashingPreset.name),
        actions: [
          { ...cancelAction, onPress: () => setClashingPreset(null) },
          { label: STRINGS.overwrite, variant: 'danger', onPress: commitName },
        ],
      };
    }
    if (step === 'delete') {
      return {
        title: STRINGS.deleteTitle,
        message: STRINGS.deleteQuestion(preset.name),
        actions: [
          cancelAction,
          { label: STRINGS.delete, variant: 'danger', onPress: deletePreset },
        ],
      };
    }
    if (step === 'menu') {
      return {
        title: preset.name,
        actions: [cancelAction],
        children: (
          <>
            <Button
              icon="pencil-outline"
              label={STRINGS.rename}
              onPress={() => setStep('rename')}
            />
            <Button
              icon="tray-arrow-up"
              label={STRINGS.exportOne}
              onPress={() => exportPresets([preset]).then(closeDialog)}
            />
            <Button
              icon="delete-outline"
              variant="danger"
              label={STRINGS.delete}
              onPress={() => setStep('delete')}
            />
          </>
        ),
      };
    }
    const submitLabel = step === 'rename' ? STRINGS.rename : STRINGS.save;
    return {
      title: step === 'rename' ? STRINGS.renameTitle : STRINGS.saveAsTitle,
      actions: [cancelAction, { label: submitLabel, variant: 'primary', onPress: submitName }],
      children: (
        <TextField
          autoFocus
          selectTextOnFocus
          autoCapitalize="words"
          returnKeyType="done"
          submitBehavior="submit"
          label={STRINGS.name}
          value={name}
          errorMessage={submitted ? nameError : null}
          onChangeText={setName}
          onSubmitEditing={submitName}
        />
      ),
    };
  }

  return <Dialog visible onDismiss={dismissDialog} {...getContent()} />;
}
