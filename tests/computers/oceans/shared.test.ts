import { describeFamily } from '../../support/familySuite';

describeFamily('oceans');
