import {ACCORDS, STARTER_NOTES} from '@fragrance-shop/rules';
import {screen} from '@testing-library/react-native';
import {renderIn} from '../../testing/renderIn.js';
import {AccordMark} from './AccordMark.js';
import {accordColor, noteColor} from './noteColors.js';
import {NoteMark} from './NoteMark.js';

const pathsIn = node =>
  [node.props?.d ?? '', ...(node.children ?? []).map(pathsIn)].join('');

async function pictureOf(mark) {
  await renderIn('en', mark);
  return [screen.toJSON()].flat().map(pathsIn).join('');
}

test('every starter note and accord has a picture of its own', async () => {
  const marks = [
    ...STARTER_NOTES.map(note => <NoteMark note={note} size={24} />),
    ...ACCORDS.map(accord => <AccordMark accord={accord} size={24} />),
  ];
  const pictures = new Set();
  for (const mark of marks) {
    const picture = await pictureOf(mark);
    expect(picture).toMatch(/^M[MLHVCQTZh\d .-]+$/);
    pictures.add(picture);
  }
  expect(pictures.size).toBe(marks.length);
});

test('every starter note and accord has a colour of its own', () => {
  const colors = [...STARTER_NOTES.map(noteColor), ...ACCORDS.map(accordColor)];
  expect(new Set(colors).size).toBe(colors.length);
});

test.each(['birch-tar', 'constructor', 'بخور'])(
  "a note that staff added (%s) gets its accord's picture and a shade of its colour",
  async id => {
    const note = {id, accord: 'smoky'};
    expect(await pictureOf(<NoteMark note={note} size={24} />)).toBe(
      await pictureOf(<AccordMark accord="smoky" size={24} />),
    );
    expect(noteColor(note)).toMatch(/^#[\dA-F]{6}$/);
    expect(noteColor(note)).not.toBe(accordColor('smoky'));
  },
);
