import type { Layer } from './sound';

export const MAXIMUM_NAME_LENGTH = 40;

export interface Mix {
  id: string;
  name: string;
  layers: Layer[];
  createdAt: string;
  updatedAt: string;
}

/** Layers to play, with the id of the scene or saved mix that they were loaded from. */
export interface Selection {
  layers: Layer[];
  sourceId: string | null;
}

export type NameRefusal = 'nameEmpty' | 'nameTooLong';

const ZERO_WIDTH_ONLY = /^[\s\u200b-\u200f\u2060]*$/;

/** The length of the trimmed name in code points. */
export function getNameLength(name: string): number {
  return [...name.trim()].length;
}

export function validateName(name: string): NameRefusal | null {
  if (ZERO_WIDTH_ONLY.test(name)) return 'nameEmpty';
  return getNameLength(name) > MAXIMUM_NAME_LENGTH ? 'nameTooLong' : null;
}
