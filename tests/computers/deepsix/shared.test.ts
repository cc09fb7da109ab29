import { describeFamily } from '../../support/familySuite';

describeFamily('deepsix');
