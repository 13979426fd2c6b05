import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, createSampleServer, openRoute, pressButton, startApp } from './support/app';
import { phone } from './support/phone';

const getCalendarProps = () => screen.UNSAFE_getAllByProps({ displayIOS: 'inline' })[0].props;

async function closeDialog(result) {
  await act(async () => phone.dateDialog.resolve(result));
  await advanceTime(100);
}

/** The native side of the picker: a calendar view in a sheet on iOS, and a dialog on Android. */
const picker = Platform.select({
  ios: {
    getShownTime: () => getCalendarProps().date,
    async chooseTime(timestamp) {
      await act(async () => getCalendarProps().onChange({ nativeEvent: { timestamp } }));
      await pressButton('Done');
    },
    cancelChoice: () => pressButton('Close'),
  },
  android: {
    getShownTime: () => phone.dateDialog.options.value,
    chooseTime: (timestamp) => closeDialog({ action: 'dateSetAction', timestamp }),
    cancelChoice: () => closeDialog({ action: 'dismissedAction' }),
  },
});

test("the picker opens on the stored day, and saves the day that is chosen in the phone's time zone", async () => {
  let taskId;
  const { server } = createSampleServer((company) => {
    taskId = company.listRecords('tasks').find((task) => !task.closedAt).id;
    company.updateRecord('tasks', taskId, { dueDate: '2027-03-01', requiredCertTypes: [] });
  });
  await startApp(server, 'foreman');
  await openRoute('TaskForm', { taskId });
  await pressButton(/Mar 1\b/);
  expect(new Date(picker.getShownTime()).toDateString()).toBe('Mon Mar 01 2027');
  await picker.cancelChoice();
  await pressButton(/Mar 1\b/);

  // In UTC this is already March 15.
  await picker.chooseTime(new Date(2027, 2, 14, 23, 30).getTime());
  expect(screen.getByRole('button', { name: /Mar 14/ })).toBeOnTheScreen();
  await pressButton('Save');
  expect(server.records.getRecord('tasks', taskId).dueDate).toBe('2027-03-14');
});
