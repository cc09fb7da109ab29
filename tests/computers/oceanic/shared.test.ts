import { describeFamily } from '../../support/familySuite';

describeFamily('oceanic');
