import { describeFamily } from '../../support/familySuite';

describeFamily('mares');
