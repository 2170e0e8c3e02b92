/** A request to the Tree tab, which clears the params once it has applied them. */
export interface TreeParams {
  /** Moves the viewport to this figure and highlights it. */
  focusFigureId?: string;
  /** Highlights a chain. `relationshipIds[i]` joins `figureIds[i]` and `figureIds[i + 1]`. */
  chain?: { title: string; figureIds: string[]; relationshipIds: string[] };
}
