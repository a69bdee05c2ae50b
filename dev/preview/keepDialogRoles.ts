/** react-native-web drops the role of a modal that another covers, but leaves its `aria-modal`. */
export function keepDialogRoles(): void {
  new MutationObserver(() => {
    for (const modal of document.querySelectorAll('[aria-modal]:not([role])')) {
      modal.setAttribute('role', 'dialog');
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
