/** Returns `value`, and then throws outside any task. */
export default function echoThenThrow(value) {
  setTimeout(() => {
    throw new Error('Failure between tasks');
  });
  return value;
}
