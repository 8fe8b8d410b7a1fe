import { TextField, type TextFieldProps } from './ui/TextField';

/** One field of an online search's query. Its return key submits the search. */
export function QueryField(fieldProps: TextFieldProps & { onSubmitEditing(): void }) {
  return <TextField autoCorrect={false} returnKeyType="search" {...fieldProps} />;
}
