import { describeFamily } from '../../support/familySuite';

describeFamily('cosmiq');
