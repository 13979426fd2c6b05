import { createBin, createItem, updateBin, updateItem } from './catalog';
import { countStock } from './countStock';
import { placeOrder } from './purchaseOrders';
import { addReorder, discardReorder, markReorderOrdered, setReorderQty } from './reorders';
import { reverseStockMove } from './reverseStockMove';
import { moveStock, receiveStock, returnStock, takeStock } from './stockMoves';

export const materialOperations = {
  createItem,
  updateItem,
  createBin,
  updateBin,
  takeStock,
  receiveStock,
  moveStock,
  returnStock,
  reverseStockMove,
  countStock,
  addReorder,
  setReorderQty,
  markReorderOrdered,
  placeOrder,
  discardReorder,
};
