import account from './account.json';
import books from './books.json';
import common from './common.json';
import errors from './errors.json';
import pdfExport from './export.json';
import figure from './figure.json';
import filters from './filters.json';
import genealogy from './genealogy.json';
import kinship from './kinship.json';
import notes from './notes.json';
import purchase from './purchase.json';
import search from './search.json';
import studySets from './study-sets.json';
import study from './study.json';
import sync from './sync.json';
import teaching from './teaching.json';
import timeline from './timeline.json';
import tree from './tree.json';
import verse from './verse.json';

export const en = {
  account,
  books,
  common,
  errors,
  export: pdfExport,
  figure,
  filters,
  genealogy,
  kinship,
  notes,
  purchase,
  search,
  study,
  studySets,
  sync,
  teaching,
  timeline,
  tree,
  verse,
};
