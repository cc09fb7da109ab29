import { describeFamily } from '../../support/familySuite';

describeFamily('shearwater');
