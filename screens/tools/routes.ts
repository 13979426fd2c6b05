import type { ReportForm } from '@/domain/condition/reports';
import type { ToolScope } from '@/domain/tools/toolScope';
import type { DisplayStatus } from '@/domain/tools/types';

export type ToolRoutes = {
  Tool: { toolId: string };
  ToolList: ToolScope & { status?: DisplayStatus; startsSelecting?: boolean };
  ToolGroups: { groupBy: 'people' | 'places' | 'kits' };
  /** `scannedCode` is the text of an unregistered label or barcode. The form starts from the tool `modelToolId`. */
  RegisterTool: { scannedCode?: string; modelToolId?: string } | undefined;
  EditTool: { toolId: string };
  LinkLabel: { scannedCode: string };
  /** For `quantity` units of a pool, `toolId` is the tool key of the first. */
  ReportTool: { toolId: string; quantity?: number; status: ReportForm['status'] };
  Kit: { kitId: string };
  /** Without parameters, it creates a kit. */
  EditKit: { kitId: string } | undefined;
};
