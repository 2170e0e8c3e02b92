import { createNotePreview } from './note-preview';

function createPreview(body: string, terms: string[] = [], figureId: string | null = null) {
  return createNotePreview({ body, figureId }, terms);
}

describe('createNotePreview', () => {
  it.each(['\n', '\r\n'])('uses a short first line ending in %j as the heading', (lineEnd) => {
    const body = ['', 'Loyal love', '', 'Ruth stays.', 'Orpah leaves.'].join(lineEnd);

    expect(createPreview(body)).toEqual({
      heading: 'Loyal love',
      excerpt: 'Ruth stays. Orpah leaves.',
    });
  });

  it('gives a single paragraph no heading', () => {
    expect(createPreview('Ruth stays.')).toEqual({ heading: null, excerpt: 'Ruth stays.' });
  });

  it('shortens a long body without splitting a surrogate pair', () => {
    expect(createPreview(`a${'🌾'.repeat(9000)}`).excerpt).toBe(`a${'🌾'.repeat(139)}`);
  });

  it('starts shortly before a match that is far into the body', () => {
    const body = `${'חֶסֶד '.repeat(500)}at the city gate Boáz spoke`;

    expect(createPreview(body, ['boaz']).excerpt).toBe('…at the city gate Boáz spoke');
  });

  it('previews the start when only the linked figure matches', () => {
    const body = 'He left grain in the field on purpose for her to find';

    expect(createPreview(body, ['boaz'], 'boaz').excerpt).toBe(body);
  });
});
