const url = new URL(window.location.href);

function consumeParameter(name: string): string | null {
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  return value;
}

// `window.name` survives a reload and differs between tabs and frames, so each can be another phone.
window.name = consumeParameter('phone') ?? (window.name || 'default');

export const launchParameters = {
  phoneName: window.name,
  mnemonic: consumeParameter('mnemonic'),
  token: consumeParameter('token'),
  pin: consumeParameter('pin'),
};

window.history.replaceState(null, '', url);
