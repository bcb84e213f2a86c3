/** Stands in for TextInput's setSelection method, which react-native-web does not implement. */
function setSelection(this: HTMLInputElement, start: number, end: number): void {
  const { value } = this;
  // A browser places the caret after it has dispatched the focus event.
  setTimeout(() => {
    if (this.value === value && document.activeElement === this) {
      this.setSelectionRange(start, end);
    }
  });
}

Object.assign(HTMLInputElement.prototype, { setSelection });
