import cards from './cards';
import custody from './custody';
import importPlan from './importPlan';
import imports from './imports';
import pdf from './pdf';
import plans from './plans';
import recordPages from './recordPages';
import records from './records';
import removal from './removal';
import reorders from './reorders';
import reports from './reports';
import shell from './shell';

export const es = {
  ...cards,
  ...custody,
  ...imports,
  ...importPlan,
  ...pdf,
  ...plans,
  ...recordPages,
  ...records,
  ...removal,
  ...reorders,
  ...reports,
  ...shell,
};
