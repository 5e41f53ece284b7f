/** Returns a version 4 UUID. Hermes has no secure generator, so never use it as a secret. */
export default function createId() {
  const pickCharacter = characters => characters[Math.floor(Math.random() * characters.length)];
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'
    .replace(/x/g, () => pickCharacter('0123456789abcdef'))
    .replace('y', () => pickCharacter('89ab'));
}
