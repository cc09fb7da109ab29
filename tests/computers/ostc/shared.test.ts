import { describeFamily } from '../../support/familySuite';

describeFamily('ostc');
