import { mergeAreas } from '@/locales/mergeAreas';

import archive from './archive';
import auth from './auth';
import certifications from './certifications';
import common from './common';
import company from './company';
import counter from './counter';
import counts from './counts';
import edits from './edits';
import erasure from './erasure';
import home from './home';
import imports from './imports';
import inspections from './inspections';
import loans from './loans';
import materials from './materials';
import messages from './messages';
import notifications from './notifications';
import people from './people';
import pools from './pools';
import prices from './prices';
import projects from './projects';
import rentals from './rentals';
import repairs from './repairs';
import requests from './requests';
import scan from './scan';
import sync from './sync';
import tags from './tags';
import thefts from './thefts';
import toolRecord from './toolRecord';
import toolRequests from './toolRequests';
import tools from './tools';
import toolSelection from './toolSelection';
import transfers from './transfers';
import warnings from './warnings';

export const es = mergeAreas(
  archive,
  auth,
  certifications,
  common,
  company,
  counter,
  counts,
  edits,
  erasure,
  home,
  imports,
  inspections,
  loans,
  materials,
  messages,
  notifications,
  people,
  pools,
  prices,
  projects,
  rentals,
  repairs,
  requests,
  scan,
  sync,
  tags,
  thefts,
  toolRecord,
  toolRequests,
  tools,
  toolSelection,
  transfers,
  warnings,
);
