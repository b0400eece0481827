export const LAYER_TABS = {top: /^Top/, heart: /^Heart/, base: /^Base/};

export const NIGHT_NOTES = {
  top: ['Saffron', 'Bergamot'],
  heart: ['Rose', 'Frankincense'],
  base: ['Oud', 'Amber'],
};

export const NINE_NOTES = {
  top: [...NIGHT_NOTES.top, 'Cardamom'],
  heart: [...NIGHT_NOTES.heart, 'Honey'],
  base: [...NIGHT_NOTES.base, 'Vanilla'],
};

export const tapOption = (phone, title) => phone.tap(new RegExp(`^${title}:`));

/** From a blank builder to the notes step of a bold oriental. */
export async function reachNotes(phone) {
  await tapOption(phone, 'Bold');
  await phone.tap('Next');
  await tapOption(phone, 'Oriental');
  await phone.tap('Next');
}

export async function pickNotes(phone, notesByLayer) {
  for (const [layer, names] of Object.entries(notesByLayer)) {
    await phone.tap(LAYER_TABS[layer], {role: 'tab'});
    for (const name of names) {
      await tapOption(phone, name);
    }
  }
}

/** Opens the builder and stops at the notes step with these notes in the pyramid. */
export async function composeScent(phone, notesByLayer = NIGHT_NOTES) {
  await phone.open('/create');
  await reachNotes(phone);
  await pickNotes(phone, notesByLayer);
}
