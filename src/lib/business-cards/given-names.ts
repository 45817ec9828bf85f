import { createWordSet } from './card-vocabulary';

/** Common given names. A name that is not here needs other evidence, such as the email address. */
export const GIVEN_NAMES = createWordSet(`
  aaron abby abigail adam adrian ahmed aisha al alan albert alberto alejandra alejandro alex
  alexander alexis alice alicia alison allan allen allison alma alvin amanda amber amy ana andre
  andrea andres andrew andy angel angela angie anil anita ann anna anne annette annie anthony
  antonio april arlene arnold art arthur ashley audrey austin barb barbara barney barry becky ben
  benjamin benny bernard bernice bernie bert beth betsy betty bev beverly bill billy blake bob
  bobbie bobby bonnie brad bradley brandon brandy brenda brent brett brian brittany brooke bruce
  bryan bud byron caleb calvin cameron candace carl carla carlos carmen carol carole caroline
  carolyn carrie casey catherine cathy cecil celia chad chantal charlene charles charley charlie
  charlotte cheryl chet chris christian christina christine christopher christy chuck cindy claire
  clarence clark claude claudia clay clayton cliff clifford clint clyde cody colin colleen connie
  corey cory courtney craig crystal curt curtis cynthia dale dan dana daniel danielle danny darla
  darlene darrell darren darryl dave david dawn dean deb debbie deborah debra dee delbert della
  denise dennis derek dewey diana diane dianne dick diego dixie dolores don donald donna dora doreen
  doris dorothy dot doug douglas drew duane dustin dwayne dwight earl ed eddie edith edna eduardo
  edward edwin eileen elaine eleanor elena elise elizabeth ellen elmer elsie emily emma enrique eric
  erica erik erin ernest ernie esther ethan ethel eugene eva evan evelyn faye felix fernando floyd
  fran frances francis francisco francois frank fred freddie gabriel gabriela gail garrett garry
  gary gayle gene genevieve george georgia gerald geraldine gerry gil gilbert gilles gina ginny
  gladys glen glenda glenn gloria gordon grace grant greg gregory greta gus guy gwen hal hank hannah
  hans harold harriet harry harvey hazel heather hector heidi helen helene henry herb holly homer
  howard hugh hugo ian ida irene isaac isabel isabelle ivan jack jackie jacob jacqueline jacques
  jake james jamie jan jane janet janice janine jared jason javier jay jean jeanette jeanne jeannie
  jed jeff jeffrey jen jennifer jenny jeremiah jeremy jerome jerry jesse jessica jesus jill jim
  jimmy jo joan joann joanna joanne jodi jody joe joel joey john johnny jolene jon jonathan jordan
  jorge jose joseph josephine josh joshua joy joyce juan juanita judith judy julia julie june jurgen
  justin karen kari karl kate katherine kathleen kathryn kathy katie katrina kay keisha keith kelly
  kelsey ken kenneth kenny kent kerry kevin kim kimberly kirk klaus krista kristen kristin kurt kyle
  lana lance larry laura lauren laurie lawrence leah lee lena leo leon leonard leroy les leslie
  lester lewis lillian lily linda lindsay lindsey lisa liz lloyd logan lois lonnie loretta lori
  lorna lorraine lou louis louise lowell luc lucia lucille lucy luis luke lydia lyle lynda lynn
  lynne mabel mack madison maggie malcolm mandy manuel marc marcia marco marcus marcy margaret marge
  margie margo maria marian marianne marie marilyn mario marion marjorie mark marla marlene marsha
  martha martin marty marvin mary matt matthew maureen maurice max maxine megan mel melanie melinda
  melissa melody melvin meredith merle micah michael michel michele michelle mickey miguel mike
  mildred milton mindy miriam mitch mitchell mohammed molly mona monica monique morgan morris murray
  myra myron nadine nancy naomi natalie natasha nate nathan ned neil nell nelson nicholas nick
  nicole nina noah noel nora noreen norm norma norman olivia ollie omar orville oscar otis otto owen
  pablo paige pam pamela pat patricia patrick patti patty paul paula pauline pearl pedro peg peggy
  penny perry pete peter phil philip phillip phyllis pierre polly priscilla priya rachel rafael raj
  ralph ramon ramona randall randi randy raul ray raymond rebecca reggie regina reid rene renee rex
  rhonda ricardo rich richard rick ricky rita rob robbie robert roberta roberto robin rocky rod
  rodney roger roland ron ronald ronnie rosa rose rosemary ross roxanne roy ruby rudy russ russell
  rusty ruth ryan sally sam samantha samuel sandra sandy sara sarah scott sean sergio seth shane
  shannon shari sharon shawn sheila shelley shelly sherri sherry shirley sid sidney simon sofia
  sonia sonny sophie spencer stacey stacy stan stanley stella stephanie stephen steve steven stewart
  stuart sue susan susie suzanne sylvia sylvie tamara tammy tanya tara ted teresa teri terrance
  terrence terri terry tess thelma theresa thomas tiffany tim timothy tina toby todd tom tommy toni
  tony tonya tracey tracy travis trevor trish troy trudy tyler val valerie vanessa vera vern verna
  vernon veronica vic vicki vickie vicky victor victoria vince vincent virgil virginia vivian wade
  wally walt walter wanda warren wayne wendell wendy wes wesley whitney wilbur will willard william
  willie wilma woody wyatt yolanda yves yvonne zach zoe
`);
