import { TextField } from '../../components';

/** A field for a short code or an invite code. */
export function CodeField(props) {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="go"
      inputClassName="font-jakarta-extrabold tracking-widest"
      {...props}
    />
  );
}
