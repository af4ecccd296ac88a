import { BINS_NOT_OUT } from './jobs.js';

/** The stock reason of that name does, until the owner says otherwise. */
export const meansBinsNotOut = ({ label, isBinsNotOut }) =>
  isBinsNotOut ?? label === BINS_NOT_OUT;
