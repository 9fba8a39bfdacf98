export const system = {
  async openSettings() {
    window.alert('On a phone, this opens the settings for Ulofix.');
  },

  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
