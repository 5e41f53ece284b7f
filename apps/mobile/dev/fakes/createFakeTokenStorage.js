export default function createFakeTokenStorage(entries = new Map()) {
  return {
    loadTokens: async () => JSON.parse(entries.get('tokens') ?? null),
    async saveTokens(tokens) {
      entries.set('tokens', JSON.stringify(tokens));
    },
    async clearTokens() {
      entries.delete('tokens');
    },
  };
}
