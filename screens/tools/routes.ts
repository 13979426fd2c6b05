import type { ToolStatus } from '@/domain/tools/types';

export type ToolRoutes = {
  Tool: { toolId: string };
  ToolList: { status?: ToolStatus; holderUserId?: string; placeId?: string };
  /** `scannedCode` is the text of an unregistered label or barcode. */
  RegisterTool: { scannedCode?: string } | undefined;
  LinkLabel: { scannedCode: string };
  Kit: { kitId: string };
};
