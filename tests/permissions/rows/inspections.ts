import { CATALOG_ROLES, SUPERVISOR_ROLES } from '@/tests/permissions/roleSets';
import {
  addSchedule,
  createSchedulePayload,
  recordResult,
  toInspectionLine,
} from '@/tests/support/inspections';
import { addTool } from '@/tests/support/testCompany';

export const createInspectionSchedule = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  createPayload: (company) => createSchedulePayload({ toolId: addTool(company).id }),
};

export const updateInspectionSchedule = {
  ...createInspectionSchedule,
  createPayload: (company) => ({
    scheduleId: addSchedule(company, { toolId: addTool(company).id }).id,
    firstDueDate: '2028-01-01',
  }),
};

export const recordInspections = {
  ownerRoles: SUPERVISOR_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  isAllowedInDemo: true,
  createPayload(company) {
    const tool = addTool(company);
    return {
      date: '2020-01-10',
      lines: [toInspectionLine(tool, addSchedule(company, { toolId: tool.id }), 'fail')],
    };
  },
};

export const voidInspection = {
  ownerRoles: ['foreman', 'warehouse', 'manager'],
  nonOwnerRoles: CATALOG_ROLES,
  isAllowedInDemo: true,
  createPayload(company, ownerId) {
    const tool = addTool(company);
    const { id } = recordResult(
      company,
      tool,
      addSchedule(company, { toolId: tool.id }),
      '2020-01-10',
      'fail',
    );
    company.updateRecord('inspections', id, { userId: ownerId });
    return { toolId: tool.id, inspectionId: id };
  },
};
