import { createBin, createItem, updateBin, updateItem } from './catalog';
import { countStock } from './countStock';
import { discardReorder, markReorderOrdered, setReorderQty } from './reorders';
import { moveStock, receiveStock, takeStock } from './stockMoves';

export const materialOperations = {
  createItem,
  updateItem,
  createBin,
  updateBin,
  takeStock,
  receiveStock,
  moveStock,
  countStock,
  setReorderQty,
  markReorderOrdered,
  discardReorder,
};
