export { CreateCourseScreen as default } from '@/components/create-course/CreateCourseScreen';
