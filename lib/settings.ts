/** Returns `value`, or throws an error that names the missing setting. */
export function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Missing required setting ${name}`);
  return value;
}
