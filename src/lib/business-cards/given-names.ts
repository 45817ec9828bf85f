import { createWordSet } from './card-vocabulary';

/** Common given names. A name that is not here needs other evidence, such as the email address. */
export const GIVEN_NAMES = createWordSet(`
  aaron adam adrian ahmed al alan albert alberto alejandra alejandro alex alexander alice alicia
  alison allen amanda amber amy ana andre andrea andrew andy angela angie anita ann anna anne annette
  annie anthony antonio april arlene arnold art arthur ashley audrey barb barbara barry becky ben
  benjamin bernard bernie beth betsy betty bev beverly bill billy bob bobby bonnie brad bradley
  brandon brenda brent brett brian bruce bryan bud carl carla carlos carmen carol carole caroline
  carolyn carrie catherine cathy chad chantal charlene charles charlie charlotte cheryl chris
  christina christine christopher chuck cindy claire claude claudia cliff cody colin colleen connie
  craig curt curtis cynthia dale dan dana daniel danielle danny darlene darrell darren dave david
  dawn dean deb debbie deborah debra denise dennis derek diana diane dick diego dolores don donald
  donna doris dorothy dot doug douglas duane dustin dwight earl ed eddie eduardo edward eileen elaine
  eleanor elena elise elizabeth ellen emily emma eric erica erik erin ernie ethan eugene eva evelyn
  fernando fran frances francisco francois frank fred gabriel gabriela gail gary gene george gerald
  gerry gilles gina ginny glen glenn gloria gordon grace greg gregory gus guy gwen hal hank hannah
  hans harold harry harvey heather hector heidi helen helene henry herb holly howard ian irene isabel
  isabelle jack jackie jacob jacques jake james jamie jan jane janet janice jason javier jay jean
  jeanne jeff jeffrey jen jennifer jenny jeremy jerry jesse jessica jesus jill jim jimmy jo joan
  joann joanne jodi joe joel john johnny jon jonathan jordan jorge jose joseph josh joshua joy joyce
  juan judith judy julia julie june jurgen justin karen karl kate katherine kathleen kathryn kathy
  katie kay keith kelly ken kenneth kevin kim kimberly klaus kristen kristin kurt kyle larry laura
  lauren laurie lawrence lee leo leon leonard les leslie linda lisa liz lloyd lois loretta lori
  lorraine lou louis louise luc lucia lucy luis luke lynn lynne maggie manuel marc marcia marco
  marcus margaret marge maria marie marilyn mario marion marjorie mark marlene marsha martha martin
  marty marvin mary matt matthew maureen max megan mel melanie melissa michael michel michele
  michelle miguel mike mitch mohammed molly monica monique nancy natalie nate nathan neil nicholas
  nick nicole nina nora norm norma norman olivia omar oscar pablo pam pamela pat patricia patrick
  patti patty paul paula pedro peg peggy penny pete peter phil philip phillip phyllis pierre priya
  rachel rafael raj ralph ramon randall randy raul ray raymond rebecca rene renee rhonda ricardo rich
  richard rick rita rob robert roberta roberto robin rod rodney roger ron ronald rosa rose roy russ
  russell ruth ryan sally sam samantha samuel sandra sandy sara sarah scott sean sergio shannon
  sharon shawn sheila sherry shirley sofia sophie stacy stan stanley stephanie stephen steve steven
  stuart sue susan suzanne sylvia sylvie tammy ted teresa terri terry theresa thomas tim timothy tina
  todd tom tommy tony tracy travis troy tyler valerie vern vicki victor victoria vince vincent
  virginia walt walter wanda warren wayne wendy will william yolanda yves yvonne zach zoe
`);
