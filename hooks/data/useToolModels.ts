import { listPhotoSources } from '@/domain/photos/photos';
import { ToolModelIndex } from '@/domain/tools/ToolModelIndex';
import type { Tool } from '@/domain/tools/types';

import { useIndexBuild } from './useIndexBuild';
import { useRecordSelector } from './useRecords';

/** Builds the `ToolModelIndex` behind the screen. Returns whether it is built. */
export function useModelIndexBuild(): boolean {
  return useIndexBuild(ToolModelIndex);
}

/** Returns `tool`, unless it lacks a photo and another unit of its model has one. */
export function usePhotoTool(tool: Tool): Tool {
  const needsModelPhoto = useModelIndexBuild() && listPhotoSources(tool).length === 0;
  return (
    useRecordSelector((view) => needsModelPhoto && view.getIndex(ToolModelIndex).findPhotoTool(tool)) || tool
  );
}
