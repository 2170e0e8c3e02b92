import type { GenealogyEntry } from '@/dataset/types';

import { checkEditedDataset, createVerseRef } from '../test-support';

import { listGenealogyEntries } from './record-lists';
import { getRecord } from './rule';

function checkEditedEntry(id: string, fields: Partial<GenealogyEntry>) {
  return checkEditedDataset((dataset) =>
    Object.assign(getRecord(listGenealogyEntries(dataset), id), fields),
  );
}

it('rejects an entry whose verse lacks its name', () => {
  expect(checkEditedEntry('matthew-11-boaz', { verseRef: createVerseRef('MAT', 1, 4) })).toEqual([
    'matthew-11-boaz: MAT 1:4 does not name Boaz',
  ]);
});

it('rejects an omitted generation whose verse lacks its name', () => {
  const omittedBefore = [
    { name: 'Jehoiakim', verseRef: createVerseRef('1CH', 3, 14), figureId: null },
  ];

  expect(checkEditedEntry('matthew-28-jechoniah', { omittedBefore })).toEqual([
    'matthew-28-jechoniah: 1CH 3:14 does not name Jehoiakim',
  ]);
});

it('rejects a list that skips a name of its passage', () => {
  expect(checkEditedDataset(({ genealogies }) => genealogies.luke.splice(1, 1))).toEqual([
    'luke-3-enos: the passage has Seth at index 1',
  ]);
});

it('rejects a list that ends before its passage', () => {
  expect(checkEditedDataset(({ genealogies }) => genealogies.luke.pop())).toEqual([
    'luke: expected 76 entries, found 75',
  ]);
});

it('rejects a link to a figure with another name', () => {
  expect(checkEditedEntry('luke-35-nathan', { figureId: 'joseph-husband-of-mary' })).toContain(
    'luke-35-nathan: joseph-husband-of-mary is not the Nathan of LUK 3:31',
  );
});

it('rejects a link to a namesake who is not in that book', () => {
  expect(checkEditedEntry('luke-39-eliakim', { figureId: 'eliakim-son-of-abiud' })).toEqual([
    'luke-39-eliakim: eliakim-son-of-abiud is not the Eliakim of LUK 3:30',
  ]);
});

it('rejects a link to a namesake from another generation', () => {
  expect(checkEditedEntry('luke-42-judah', { figureId: 'judah' })).toEqual([
    'luke-42-judah: judah is not after david in the path',
  ]);
});

it('rejects a mother who has no edge to the entry', () => {
  const mother = { name: 'Ruth', verseRef: createVerseRef('MAT', 1, 5), figureId: 'ruth' };

  expect(checkEditedEntry('matthew-11-boaz', { mother })).toEqual([
    'matthew-11-boaz: no parent_child edge from ruth to boaz',
  ]);
});

it('rejects an alignment of two different people', () => {
  expect(checkEditedEntry('luke-23-jacob', { matthewEntryId: 'matthew-39-jacob' })).toEqual([
    'luke-23-jacob: does not correspond to matthew-39-jacob',
  ]);
});

it('rejects a group of thirteen', () => {
  const violations = checkEditedDataset(({ genealogies }) => {
    genealogies.matthewGroups[0] = {
      title: 'First',
      firstEntryId: 'matthew-1-abraham',
      lastEntryId: 'matthew-13-jesse',
    };
  });

  expect(violations).toEqual(['First: expected 14 entries, found 13']);
});
