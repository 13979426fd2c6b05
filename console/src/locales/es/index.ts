import importPlan from './importPlan';
import imports from './imports';
import records from './records';
import reports from './reports';
import shell from './shell';

export const es = { ...imports, ...importPlan, ...records, ...reports, ...shell };
