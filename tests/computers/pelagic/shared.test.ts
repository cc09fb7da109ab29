import { describeFamily } from '../../support/familySuite';

describeFamily('pelagic');
