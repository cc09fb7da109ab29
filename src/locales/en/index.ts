import app from './app.json';
import common from './common.json';
import detail from './detail.json';
import devices from './devices.json';
import dives from './dives.json';
import download from './download.json';
import faults from './faults.json';
import launch from './launch.json';
import settings from './settings.json';
import standIn from './standIn.json';
import wake from './wake.json';

export const en = {
  ...app,
  ...common,
  ...detail,
  ...devices,
  ...dives,
  ...download,
  ...faults,
  ...launch,
  ...settings,
  ...standIn,
  ...wake,
};
