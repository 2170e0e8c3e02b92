import { dataset, getFigure, getRelationship } from '@/dataset/dataset';
import { RELATIONSHIP_TYPES } from '@/dataset/types';

import { filterGraph, FULL_GRAPH, hasActiveFilters } from './filter-graph';

it('keeps every figure and relationship without filters', () => {
  expect(FULL_GRAPH.matchingFigureIds.size).toBe(152);
  expect(FULL_GRAPH.relationshipIds.size).toBe(dataset.relationships.length);
});

it.each(RELATIONSHIP_TYPES)('keeps exactly the %s relationships for that type', (type) => {
  const { relationshipIds } = filterGraph({ types: [type], eraIds: [] });

  expect([...relationshipIds].map(getRelationship)).toEqual(
    dataset.relationships.filter((relationship) => relationship.type === type),
  );
});

it('dims, but does not hide, a figure that a type filter leaves without a relationship', () => {
  const graph = filterGraph({ types: ['teacher_disciple'], eraIds: [] });

  expect(graph.visibleFigureIds.has('adam')).toBe(true);
  expect(graph.matchingFigureIds.has('adam')).toBe(false);
  expect(graph.matchingFigureIds.has('elisha')).toBe(true);
});

it('hides the figures of other eras', () => {
  const { visibleFigureIds } = filterGraph({ types: [], eraIds: ['judges', 'beginnings'] });

  const eraIds = new Set([...visibleFigureIds].map((id) => getFigure(id).eraId));
  expect(eraIds).toEqual(new Set(['judges', 'beginnings']));
});

it('hides a relationship that has one figure in another era', () => {
  const { relationshipIds } = filterGraph({ types: [], eraIds: ['judges'] });

  expect(relationshipIds.has('parent_child:boaz:obed')).toBe(true);
  expect(relationshipIds.has('parent_child:salmon:boaz')).toBe(false);
});

it('does not dim a figure without relationships under an era filter alone', () => {
  expect(filterGraph({ types: [], eraIds: ['patriarchs'] }).matchingFigureIds.has('job')).toBe(
    true,
  );
});

it('treats a selection of every type and era as no filter', () => {
  const filters = { types: [...RELATIONSHIP_TYPES], eraIds: dataset.eras.map(({ id }) => id) };

  expect(hasActiveFilters(filters)).toBe(false);
  expect(filterGraph(filters)).toEqual(FULL_GRAPH);
});
