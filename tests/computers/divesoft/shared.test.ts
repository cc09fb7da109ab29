import { describeFamily } from '../../support/familySuite';

describeFamily('divesoft');
