import { expect, test } from 'vitest';

import { createJobProjects, listJobProjects } from '@/domain/places/jobProjects';
import { addBin, createRequestPayload, createTakePayload } from '@/tests/support/fieldRecords';
import { createTestCompany, runServerTransaction } from '@/tests/support/testCompany';

function createJob() {
  const company = createTestCompany();
  const written = company.runOperation('manager', 'createPlace', { name: 'School', type: 'jobsite' });
  const [place] = written.listRecords('places');
  const [project] = written.listRecords('projects');
  return {
    company,
    place,
    project,
    listNames: () =>
      listJobProjects(company, place.id)
        .map(({ name }) => name)
        .sort(),
    updatePlace: (changes) =>
      company.runOperation('manager', 'updatePlace', { ...place, placeId: place.id, ...changes }),
    addProject: (name) =>
      company.runOperation('manager', 'createProject', { name, jobsitePlaceId: place.id }),
    takeStock: () =>
      company.runOperation('crew', 'takeStock', {
        ...createTakePayload(addBin(company, { balance: 5 }), 1),
        projectId: project.id,
      }),
  };
}

test('a project that is created after its jobsite replaces the default one', () => {
  const { company, place, addProject } = createJob();
  const projects = addProject('School').listRecords('projects');
  expect(projects).toHaveLength(1);
  expect(listJobProjects(company, place.id)).toEqual(projects);
});

test.each(['before', 'after'])('the default project stays if a take syncs %s a second project', (order) => {
  const { addProject, takeStock, listNames } = createJob();
  if (order === 'before') takeStock();
  addProject('Gym');
  if (order === 'after') takeStock();
  expect(listNames()).toEqual(['Gym', 'School']);
});

test('a jobsite and its only project are renamed together', () => {
  const { company, place, project, updatePlace, addProject, listNames } = createJob();
  const renameProject = (name) =>
    company.runOperation('manager', 'updateProject', { projectId: project.id, name });
  updatePlace({ name: 'High school' });
  expect(listNames()).toEqual(['High school']);
  renameProject('Academy');
  addProject('Gym');
  renameProject('Classrooms');
  expect(company.getRecord('places', place.id).name).toBe('Academy');
  expect(listNames()).toEqual(['Classrooms', 'Gym']);
});

test('the default project follows the type of its place', () => {
  const { updatePlace, listNames } = createJob();
  updatePlace({ type: 'van' });
  expect(listNames()).toEqual([]);
  updatePlace({ type: 'jobsite' });
  expect(listNames()).toEqual(['School']);
});

test('a late take for a jobsite that has become a van applies, and its project stays archived', () => {
  const { company, project, updatePlace, takeStock, listNames } = createJob();
  updatePlace({ type: 'van' });
  expect(takeStock().listRecords('stockMoves')).toMatchObject([{ projectId: project.id }]);
  expect(listNames()).toEqual([]);
  const payload = { ...createRequestPayload(), projectId: project.id };
  expect(() => company.runOperation('foreman', 'submitRequest', payload)).toThrow('place_not_jobsite');
});

test('a jobsite whose project moves away gets another', () => {
  const { company, project, listNames } = createJob();
  company.runOperation('manager', 'updateProject', { projectId: project.id, jobsitePlaceId: 'jobsite' });
  expect(listNames()).toEqual(['School']);
  expect(listJobProjects(company, 'jobsite')).toHaveLength(2);
});

test('the migration gives a project only to jobsites without one', () => {
  const company = createTestCompany();
  company.addPlace({ id: 'school', type: 'jobsite', name: 'School' });
  for (const place of [...company.listRecords('places'), ...company.listRecords('places')])
    runServerTransaction(company, (transaction) => createJobProjects.migrateRecord(transaction, place));
  expect(company.listRecords('projects').map(({ name }) => name)).toEqual(['Clinic fit-out', 'School']);
});
