export const system = {
  async openSettings() {
    window.alert('On a phone, this opens the settings for Ulofix.');
  },

  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },

  copyText(text) {
    navigator.clipboard.writeText(text);
  },

  async shareText(text) {
    window.alert(`On a phone, this opens the share sheet with:\n\n${text}`);
  },
};
