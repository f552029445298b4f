import { BLOCKS_PATH, deleteBlock } from "../state/community";
import { usePagedList } from "./usePagedList";
import { useRowAction } from "./useRowAction";

export function useBlocks() {
  return { list: usePagedList(BLOCKS_PATH), unblock: useRowAction(deleteBlock) };
}
