import { Platform } from 'react-native';

import { dataset } from '@/dataset/dataset';

import { renderHandout, type Handout } from './handout';
import { createNoteHandout } from './note-handout';
import { createStudySetHandout } from './study-set-handout';

function createSetHandout(figureIds: string[], fields = {}) {
  return createStudySetHandout({ title: 'Lesson', theme: '', figureIds, ...fields });
}

function renderHtml(handout: Handout) {
  return renderHandout(handout, async () => 'Rk9OVA==');
}

function getText({ content }: Handout) {
  return content.html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

describe('the document', () => {
  it('embeds its fonts', async () => {
    const html = await renderHtml(createSetHandout(['ruth']));

    expect(html.match(/url\(.*?\)/g)).toEqual(Array(5).fill('url(data:font/ttf;base64,Rk9OVA==)'));
  });

  it('sets CSS page margins on Android only', async () => {
    const html = await renderHtml(createSetHandout(['ruth']));

    expect(/@page \{\s+margin: 54pt/.test(html)).toBe(Platform.OS === 'android');
  });

  it('contains no element from the title or the theme', async () => {
    const text = '</title><script>alert(1)</script>';

    const html = await renderHtml(createSetHandout(['ruth'], { title: text, theme: text }));

    expect(html).not.toContain('<script');
  });
});

describe('a study set', () => {
  it('lists the name, spelling, meaning, role and references of a figure', () => {
    expect(getText(createSetHandout(['ruth']))).toContain(
      '1 רוּת Rut Ruth uncertain; perhaps “friend” Great-grandmother of David Read Ruth 1:3–19 ;',
    );
  });

  it('skips an unknown figure id', () => {
    expect(createSetHandout(['removed-figure', 'ruth', 'boaz'])).toEqual(
      createSetHandout(['ruth', 'boaz']),
    );
  });

  it('states each relationship with its verse, also those that have no line', () => {
    expect(getText(createSetHandout(['boaz', 'ruth', 'obed']))).toContain(
      '3 Obed Son of Boaz Ruth 4:21 Son of Ruth Matthew 1:5',
    );
  });

  it('names the child through whom a collapsed line descends', () => {
    expect(getText(createSetHandout(['ruth', 'solomon']))).toContain('through Obed');
  });

  it('words a forerunner relationship in the terms of its passage', () => {
    expect(getText(createSetHandout(['jonah', 'jesus']))).toContain(
      'The sign of Jonah points to him',
    );
  });

  it('has no diagram when no figure is related to another', () => {
    expect(getText(createSetHandout(['goliath', 'david']))).not.toContain('How they are related');
  });

  it('has a text for every relationship in the dataset', () => {
    const text = getText(createSetHandout(dataset.figures.map(({ id }) => id)));

    expect(text).not.toMatch(/diagram\.|relativeRole\.|\{\{|undefined/);
  });
});

describe('a note', () => {
  const note = { body: 'Private text', figureId: 'ruth', updatedAt: '2026-03-05T12:00:00' };

  it('is titled with its figure and dated', () => {
    expect(createNoteHandout(note)).toMatchObject({
      title: 'Note on Ruth',
      subtitle: 'March 5, 2026',
      fileName: 'Note on Ruth 2026-03-05.pdf',
    });
  });

  it('distinguishes a namesake in its title', () => {
    const { title } = createNoteHandout({ ...note, figureId: 'james-son-of-zebedee' });

    expect(title).toBe('Note on James, son of Zebedee');
  });

  it.each([null, 'removed-figure'])('has a generic title for the figure id %j', (figureId) => {
    expect(createNoteHandout({ ...note, figureId }).title).toBe('My note');
  });
});
