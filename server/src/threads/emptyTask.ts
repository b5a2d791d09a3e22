export default function runEmptyTask(): void {}
