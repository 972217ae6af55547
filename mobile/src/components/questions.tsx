// Questions asked in the sheet. System alerts do nothing in a browser, so they are never used.
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { askInSheet } from './ask-in-sheet';
import { Button } from './button';
import { closeSheet, showSheet, useHoldsText } from './sheet';
import { Row } from './stack';
import { TextField } from './text-field';
import { useAction } from './use-action';

type AnswersProps = {
  confirm: string;
  cancel?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onConfirm: () => void;
};

/** The pair of buttons at the foot of a sheet. */
export function Answers({ confirm, cancel = 'Cancel', danger, busy, disabled, onConfirm }: AnswersProps): ReactNode {
  return (
    <Row gap={8} wrap>
      <Button kind="outlined" label={cancel} onPress={closeSheet} style={styles.answer} />
      <Button
        kind={danger ? 'danger' : 'filled'}
        label={confirm}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
        style={styles.answer}
      />
    </Row>
  );
}

export type Question = { title: string; detail?: string } & Pick<AnswersProps, 'confirm' | 'cancel' | 'danger'>;

/** Resolves to whether the person agreed. */
export async function askToConfirm({ title, detail, danger = true, ...labels }: Question): Promise<boolean> {
  const agreed = await askInSheet<true>({ title, detail, closeLabel: null }, (answer) => (
    <Answers {...labels} danger={danger} onConfirm={() => answer(true)} />
  ));
  return agreed ?? false;
}

type TextQuestion = {
  label: string;
  confirm: string;
  initial?: string;
  example?: string;
  /** If it fails, its message shows at the field and the text stays. */
  onSave: (text: string) => unknown;
};

function TextAnswer({ label, confirm, initial = '', example, onSave }: TextQuestion): ReactNode {
  const [text, setText] = useState(initial);
  useHoldsText(text !== initial);
  const { run, busy, error } = useAction(async () => {
    await onSave(text);
    closeSheet();
  });
  return (
    <>
      <TextField
        label={label}
        value={text}
        onChange={setText}
        example={example}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => run()}
      />
      <Answers confirm={confirm} busy={busy} onConfirm={run} />
    </>
  );
}

/** Asks for one line of text, such as a new name. */
export function askForText({ title, detail, ...question }: TextQuestion & { title: string; detail?: string }): void {
  showSheet({ title, detail, closeLabel: null, content: <TextAnswer {...question} /> });
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, minWidth: 110 } });
