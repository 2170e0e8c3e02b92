import { checkEditedRecord } from '../test-support';

it('rejects an era that ends before it starts', () => {
  expect(checkEditedRecord('eras', 'beginnings', { startYear: -1 })).toEqual([
    'beginnings: startYear must precede endYear',
  ]);
});

it('rejects a gap between eras', () => {
  expect(checkEditedRecord('eras', 'judges', { startYear: -1300 })).toEqual([
    'judges: order and startYear must continue from exodus',
  ]);
});

it('rejects a year outside the era', () => {
  expect(checkEditedRecord('figures', 'ruth', { approxYear: 1120 })).toEqual([
    'ruth: approxYear 1120 is outside era judges (-1375 to -1050)',
  ]);
});

it('rejects a year in an undated era', () => {
  expect(checkEditedRecord('figures', 'noah', { approxYear: -3000 })).toEqual([
    'noah: approxYear must be null in the undated era beginnings',
  ]);
});

it('rejects spouses in different eras', () => {
  expect(checkEditedRecord('figures', 'ruth', { eraId: 'exodus', approxYear: null })).toEqual([
    'spouse:boaz:ruth: spouses must share an era',
  ]);
});

it('rejects a child in an earlier era than the parent', () => {
  expect(checkEditedRecord('figures', 'absalom', { eraId: 'judges', approxYear: null })).toEqual([
    "parent_child:david:absalom: the child's era precedes the parent's",
  ]);
});
