import { describeFamily } from '../../support/familySuite';

describeFamily('cressi');
