import { renderUserText } from './user-text';

function getLines(text: string) {
  const lines = renderUserText(text).html.matchAll(/<span class="line"[^>]*>(.*?)<\/span>/g);
  return [...lines].map(([, content]) => content);
}

it('escapes markup', () => {
  expect(getLines('<img src="x"> & \'a\'')).toEqual([
    '&lt;img src=&quot;x&quot;&gt; &amp; &#39;a&#39;',
  ]);
});

it.each(['\n', '\r\n', '\r', '\u2028'])('breaks lines at %j and keeps blank ones', (lineEnd) => {
  expect(getLines(['one', '', '  two'].join(lineEnd))).toEqual(['one', '<br>', '  two']);
});

it('isolates Hebrew from the number and punctuation that follow it', () => {
  expect(getLines('חֶסֶד, 3 times')).toEqual(['<bdi>חֶסֶד</bdi>, 3 times']);
});

it('keeps a Hebrew phrase and its inner punctuation in one run', () => {
  expect(getLines('Say (שמע, ישראל).')).toEqual(['Say (<bdi>שמע, ישראל</bdi>).']);
});

it('lets a line without Latin letters take its own direction', () => {
  expect(renderUserText('שלום עולם!').html).toContain('dir="auto">שלום עולם!<');
});
