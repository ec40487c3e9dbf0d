/** A rejected user input. `message` names the cause and is shown to the user as is. */
export class InputError extends Error {
  override readonly name = 'InputError';
}
