/** Props that make the keyboard's return key move on to the field `name`. */
export const nextField = (form, name) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
});
